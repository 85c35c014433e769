import {showToast} from '../components/ui/showToast';
import type {ApiError} from '../services/ApiError';

/** `message` is the failure in the user's words. */
export type ErrorHandler = (error: ApiError, message: string) => void;

export const showErrorToast: ErrorHandler = (_error, message) =>
  showToast(message, 'error');
