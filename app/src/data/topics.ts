import type { Api, EndpointName } from '@rental/domain';

export type Write = {
  [Name in EndpointName]: Api[Name]['method'] extends 'GET' ? never : Name;
}[EndpointName];
export type Read = Exclude<EndpointName, Write>;

export type Topic =
  /** What readers see of reviews themselves. */
  | 'reviews'
  /** Cards, pins, summaries and all else that is made from places and their reviews. */
  | 'scores'
  | 'myReviews'
  | 'myReactions'
  | 'myClaims'
  | 'shortlist'
  | 'inbox'
  | 'account'
  | 'queues'
  | 'cases';

/** What each read shows. Null if nothing done in the app changes it. */
export const TOPIC_OF: Record<Read, Topic | null> = {
  countDistrictReviews: 'scores',
  exportMyData: null,
  geocode: null,
  // Each read is logged, so only its own screen asks again.
  getAccountView: null,
  getAdImage: null,
  getAnswerCase: 'cases',
  getBuilding: 'scores',
  getBuildingCase: 'cases',
  getClaimCase: 'cases',
  getClaimProof: null,
  getConfig: null,
  getDistrictSummary: 'scores',
  getHealth: null,
  getMap: 'scores',
  getMe: 'account',
  getMyReactions: 'myReactions',
  getMySanctions: 'account',
  getNotice: null,
  getNotificationSettings: 'account',
  getPhoto: null,
  getPlace: 'reviews',
  getPlaceCase: 'cases',
  getPlaceSummary: 'scores',
  getProof: null,
  getQueues: 'queues',
  getReview: 'reviews',
  getReviewCase: 'cases',
  getStats: null,
  listAds: null,
  listAppealQueue: 'queues',
  listBuildingPlaces: 'scores',
  listBuildingReviews: 'reviews',
  listCpi: null,
  listMyAnswers: 'myClaims',
  listMyClaims: 'myClaims',
  listMyReviews: 'myReviews',
  listNearbyPlaces: 'scores',
  listNewestReviews: 'cases',
  listNotifications: 'inbox',
  listPlaceReviews: 'reviews',
  listProofQueue: 'queues',
  listReportQueue: 'queues',
  listReviewsToModerate: 'cases',
  listSavedAddresses: 'shortlist',
  listSavedBuildings: 'shortlist',
  listSavedPlaces: 'shortlist',
  listSuspensions: 'queues',
  previewMerge: 'cases',
  rankNeighbourhoods: 'scores',
  searchPlaces: 'scores',
};

const PLACES: Topic[] = ['reviews', 'scores', 'shortlist'];
const MY_REVIEW: Topic[] = [...PLACES, 'myReviews', 'myReactions'];
const MY_CLAIM: Topic[] = ['myClaims', 'myReactions', 'reviews'];
const DECISION: Topic[] = [...PLACES, 'queues', 'cases'];

/** What each write outdates. */
export const OUTDATES: Record<Write, Topic[]> = {
  addVote: ['myReactions', 'reviews'],
  appealReview: ['myReviews'],
  askForCorrection: ['cases'],
  correctPlace: DECISION,
  countAdTap: [],
  createClaim: [],
  createPlace: ['scores'],
  createReview: MY_REVIEW,
  decideAnswer: DECISION,
  decideClaim: DECISION,
  decidePlace: DECISION,
  decideReview: DECISION,
  deleteAnswer: MY_CLAIM,
  deleteClaim: MY_CLAIM,
  deleteMe: PLACES,
  deletePhoto: MY_REVIEW,
  deleteReview: MY_REVIEW,
  editReview: MY_REVIEW,
  hideReview: ['myReactions'],
  joinBuildings: DECISION,
  keepCaseOpen: [],
  markNotificationsRead: ['inbox'],
  mergePlace: DECISION,
  movePlace: DECISION,
  orderPhotos: MY_REVIEW,
  publishReview: MY_REVIEW,
  refreshSession: [],
  reinstateAccount: ['queues', 'cases'],
  removeVote: ['myReactions', 'reviews'],
  renameBuilding: DECISION,
  reportAd: [],
  reportAnswer: [],
  // The third report hides the review.
  reportReview: [...PLACES, 'myReactions'],
  requestCode: [],
  requestPhotoUpload: [],
  requestProofUpload: [],
  saveAddress: ['shortlist'],
  saveAnswer: MY_CLAIM,
  saveBuilding: ['shortlist'],
  savePlace: ['shortlist'],
  sendNotice: [],
  separateBuildings: DECISION,
  setNotificationSettings: ['account'],
  setPushToken: [],
  signInWithApple: [],
  signOut: [],
  suspendAccount: DECISION,
  suspendRing: DECISION,
  takeDownPhoto: DECISION,
  unhideReview: ['myReactions'],
  unsaveAddress: ['shortlist'],
  unsaveBuilding: ['shortlist'],
  unsavePlace: ['shortlist'],
  unsubscribe: ['account'],
  updateMe: ['account', 'reviews'],
  uploadClaimProof: MY_CLAIM,
  uploadPhoto: MY_REVIEW,
  uploadProof: ['myReviews'],
  verifyCode: [],
};
