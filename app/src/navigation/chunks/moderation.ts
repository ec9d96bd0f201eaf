import '../../i18n/moderation';

export { ModerateAccountScreen } from '../../features/moderation/account/account-screen';
export { ModerateBuildingScreen } from '../../features/moderation/building/building-case';
export { ModerateAnswerScreen } from '../../features/moderation/owner/answer-case';
export { ModerateClaimScreen } from '../../features/moderation/owner/claim-case';
export { CorrectPlaceScreen } from '../../features/moderation/place/correct-place-screen';
export { ModeratePlaceScreen } from '../../features/moderation/place/place-case';
export { QueueScreen } from '../../features/moderation/queue/queue-screen';
export { ModerateReviewScreen } from '../../features/moderation/review/review-case';
export { NewestReviewsScreen } from '../../features/moderation/newest-screen';
export { StatsScreen } from '../../features/moderation/stats-screen';
export { SuspensionsScreen } from '../../features/moderation/suspensions-screen';
