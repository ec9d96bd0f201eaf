export { AddPlaceScreen } from '../../features/add-place/add-place-screen';
export { AddUnitScreen } from '../../features/add-place/add-unit-screen';
export { ReviewSentScreen } from '../../features/write-review/review-sent-screen';
export { WriteReviewScreen } from '../../features/write-review/write-review-screen';
