import type { Control } from 'react-hook-form';
import type { ReviewContent } from '@rental/domain';
import type { ReviewForm } from '../../data/drafts/review-form';

/** Each section subscribes to its own fields, so that typing redraws little. */
export interface SectionProps {
  control: Control<ReviewForm, unknown, ReviewContent>;
}
