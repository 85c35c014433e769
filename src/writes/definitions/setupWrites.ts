import {divisionWrites} from './divisionWrites';
import {teamWrites} from './teamWrites';

export const setupWrites = {...divisionWrites, ...teamWrites};
