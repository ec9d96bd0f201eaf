// One chunk of the web app, which loads after the first screen.
export { listAddedPlaces } from '../data/added-places';
export { AddPlaceScreen } from '../features/add-place/add-place-screen';
export { PinScreen } from '../features/add-place/pin-screen';
export { InfoScreen } from '../features/info/info-screen';
export { MapScreen } from '../features/map/map-screen';
export { AppealScreen } from '../features/profile/appeal-screen';
export { InboxScreen } from '../features/profile/inbox-screen';
export { MyReviewScreen } from '../features/profile/my-review-screen';
export { ProfileScreen } from '../features/profile/profile-screen';
export { UnsubscribeScreen } from '../features/profile/unsubscribe-screen';
export { RankingScreen } from '../features/ranking/ranking-screen';
export { NoticeScreen } from '../features/report/notice-screen';
export { ReportScreen } from '../features/report/report-screen';
export { CompareScreen } from '../features/shortlist/compare-screen';
export { ShortlistScreen } from '../features/shortlist/shortlist-screen';
export { SignInScreen } from '../features/sign-in/sign-in-screen';
export { WriteReviewScreen } from '../features/write-review/write-review-screen';
