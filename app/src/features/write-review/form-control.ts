import type { Control } from 'react-hook-form';
import type { Draft } from '../../data/drafts/draft';
import type { ReviewForm, Submission } from '../../data/drafts/review-form';

/** Each section subscribes to its own fields, so that typing redraws little. */
export interface SectionProps {
  control: Control<ReviewForm, unknown, Submission>;
}

/** Files are not fields of the form: their sections change the draft itself. */
export interface FileSectionProps {
  draft: Draft;
  /** While the draft is being sent, or picked files are being prepared. */
  locked: boolean;
  onPreparing: (preparing: boolean) => void;
  onRetry: (fileKey: string) => void;
}
