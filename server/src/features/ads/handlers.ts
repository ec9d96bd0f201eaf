export { countAdTap, getAdImage, listAds, reportAd } from './show-ads';
