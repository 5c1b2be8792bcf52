// The phone's own picker has cropped the picture already.
export { RoundPreview as PhotoReview } from './RoundPreview';
