import {createWebServices} from '../src/platform/web/createWebServices';
import {runWebApp} from '../src/platform/web/runWebApp';
import {addStandIns} from './memory/addStandIns';

runWebApp(addStandIns(createWebServices()));
