export { deletePhoto, getPhoto, orderPhotos } from './photos';
export { requestPhotoUpload, uploadPhoto } from './upload-photo';
export { requestProofUpload, uploadProof } from './upload-proof';
