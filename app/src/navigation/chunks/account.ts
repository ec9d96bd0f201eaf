export { AppealScreen } from '../../features/profile/appeal-screen';
export { InboxScreen } from '../../features/profile/inbox-screen';
export { MyReviewScreen } from '../../features/profile/my-review-screen';
export { ProfileScreen } from '../../features/profile/profile-screen';
export { UnsubscribeScreen } from '../../features/profile/unsubscribe-screen';
export { SignInScreen } from '../../features/sign-in/sign-in-screen';
