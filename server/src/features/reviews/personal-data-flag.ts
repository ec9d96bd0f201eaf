import { findPersonalData, subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { fileReport, withdrawReports } from '../cases/reports';
import type { ReviewRow } from './tables';

type Text = Pick<ReviewRow, 'title' | 'body'>;

const FLAG = { source: 'flag', reason: 'personal_data' } as const;

export const holdsPersonalData = ({ title, body }: Text): boolean =>
  [title, body].some((text) => findPersonalData(text).length > 0);

/**
 * Keeps one open report on a review whose new text holds personal data, and takes it back once an
 * edit has removed the data. The review stays as it is: a phone number may be the fire brigade's.
 */
export async function flagPersonalData(
  trx: Db,
  { id, revision, ...text }: Text & Pick<ReviewRow, 'id' | 'revision'>,
  at: Date,
) {
  const subject = subjectOf('review', id);
  const [earlier] = await withdrawReports(trx, subject, { ...FLAG, status: 'open' });
  if (!holdsPersonalData(text)) return;
  const createdAt = earlier?.createdAt ?? at;
  await fileReport(trx, subject, { revision, ...FLAG, createdAt });
}
