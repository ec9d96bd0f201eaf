// One chunk of the web app, which loads after the first screen.
export { AddPlaceScreen } from '../features/add-place/add-place-screen';
export { InfoScreen } from '../features/info/info-screen';
export { ProfileScreen } from '../features/profile/profile-screen';
export { SignInScreen } from '../features/sign-in/sign-in-screen';
export { WriteReviewScreen } from '../features/write-review/write-review-screen';
export { MapScreen } from '../features/map/map-screen';
