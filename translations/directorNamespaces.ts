/** Adds the namespaces that only director routes use, which a spectator's browser never downloads. */
import * as namespaces from './en/director';
import {i18n} from './i18n';

for (const [namespace, resources] of Object.entries(namespaces)) {
  i18n.addResourceBundle('en', namespace, resources);
}
