import {apiClient} from './apiClient';
import type {Catalogue} from './generated/api';

export async function fetchCatalogue(): Promise<Catalogue> {
  const {data} = await apiClient.get<Catalogue>('/presets');
  return data;
}
