// Hermes on iOS mislabels formatToParts for zones named like "GMT+1", which gives dayjs wrong times in London and Sydney.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
