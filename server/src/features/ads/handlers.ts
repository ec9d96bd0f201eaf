export { getAdImage, listAds, reportAd } from './show-ads';
