// For phones and the server, which have nothing to download and so need not wait for `loadTexts`.
import { i18n } from '.';
import en from './en.constant';
import tr from './tr.constant';

i18n.addResourceBundle('en', 'translation', en).addResourceBundle('tr', 'translation', tr);
