import { FileProblem } from '../../data/files/file-problem';
import { i18n } from '../../i18n';
import { failureMessage } from '../actions/messages';

/** Why a file was refused or not sent, after its name if it has one. */
export function fileMessage(error: unknown, name?: string | null): string {
  const message =
    error instanceof FileProblem ? i18n.t(`uploads.problems.${error.code}`) : failureMessage(error);
  return name ? `${name}: ${message}` : message;
}
