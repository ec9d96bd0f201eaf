/**
 * Who may call each endpoint, stated apart from the endpoint table so that a slip there is caught.
 * A suspended account is a `user` but no `writer`: it may read, undo, shield itself and appeal.
 */
export const EXPECTED_ACCESS = {
  getHealth: 'public',
  getConfig: 'public',

  requestCode: 'public',
  verifyCode: 'public',
  signInWithApple: 'public',
  refreshSession: 'public',
  signOut: 'public',
  getMe: 'user',
  updateMe: 'user',
  exportMyData: 'user',
  deleteMe: 'user',

  searchPlaces: 'public',
  getMap: 'public',
  geocode: 'public',
  listCpi: 'public',
  listNearbyPlaces: 'public',
  getPlace: 'public',
  getPlaceSummary: 'public',
  getDistrictSummary: 'public',
  rankNeighbourhoods: 'public',
  createPlace: 'writer',

  listSavedPlaces: 'user',
  savePlace: 'user',
  unsavePlace: 'user',

  listPlaceReviews: 'public',
  listMyReviews: 'user',
  deleteReview: 'user',
  createReview: 'writer',
  editReview: 'writer',
  publishReview: 'writer',

  getPhoto: 'public',
  uploadPhoto: 'public',
  uploadProof: 'public',
  deletePhoto: 'user',
  requestPhotoUpload: 'writer',
  requestProofUpload: 'writer',
  orderPhotos: 'writer',

  sendNotice: 'public',
  getMyMarks: 'user',
  getMyStanding: 'user',
  removeVote: 'user',
  hideReviewer: 'user',
  unhideReviewer: 'user',
  appealReview: 'user',
  addVote: 'writer',
  reportReview: 'writer',

  unsubscribe: 'public',
  listNotifications: 'user',
  markNotificationsRead: 'user',
  getNotificationSettings: 'user',
  setNotificationSettings: 'user',
  setPushToken: 'user',

  listAds: 'public',
  getAdImage: 'public',
  reportAd: 'public',

  getQueues: 'moderator',
  listReportQueue: 'moderator',
  listAppealQueue: 'moderator',
  listProofQueue: 'moderator',
  getReviewCase: 'moderator',
  getProof: 'moderator',
  decideReview: 'moderator',
  takeDownPhoto: 'moderator',

  suspendAccount: 'moderator',
  listSuspensions: 'moderator',
  reinstateAccount: 'moderator',

  getPlaceCase: 'moderator',
  listReviewsToModerate: 'moderator',
  correctPlace: 'moderator',
  decidePlace: 'moderator',
  previewMerge: 'moderator',
  mergePlace: 'moderator',
};
