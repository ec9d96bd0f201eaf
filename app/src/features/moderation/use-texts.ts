import { useTranslation } from 'react-i18next';

/** The moderators' words, and the app's own under `translation:`. */
export const useTexts = () => useTranslation(['moderation', 'translation']).t;
