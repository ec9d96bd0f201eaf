import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { LONGEST_PASTE } from '@rental/domain';
import { filters } from '../../data/filters';
import { SearchField } from '../../ui/search-field';

type Props = Pick<ComponentProps<typeof SearchField>, 'ref' | 'end' | 'onSubmitEditing'>;

export const SearchBox = observer(function SearchBox(props: Props) {
  const { t } = useTranslation();
  return (
    <SearchField
      label={t('search.box')}
      placeholder={t('search.boxHint')}
      value={filters.query}
      onChangeText={(query) => filters.set({ query })}
      maxLength={LONGEST_PASTE}
      {...props}
    />
  );
});
