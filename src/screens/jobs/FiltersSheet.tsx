import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuggestPlacesQuery } from '../../api/suggestions';
import {
  Button,
  Chip,
  ChipList,
  Column,
  Field,
  Notice,
  Row,
  SearchField,
  SegmentedControl,
  Sheet,
} from '../../components';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  filtersChanged,
  NO_FILTERS,
  type Filters,
} from '../../redux/slices/searchSlice';
import { LEVELS } from '../../utils/levels';
import { ChipScroller } from './ChipScroller';

const MAX_LOCATION_LENGTH = 200;

interface FilterProps {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

function LocationFilter({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const text = filters.location ?? '';
  const { data } = useSuggestPlacesQuery(text, { skip: !text });
  const suggestions =
    text && data && !data.items.includes(text) ? data.items : [];
  return (
    <Column>
      <SearchField
        hideLabel={false}
        icon="map-marker-outline"
        label={t('jobs.filters.location')}
        placeholder={t('jobs.filters.locationPlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_LOCATION_LENGTH}
        value={text}
        onChangeText={location => onChange({ location })}
      />
      <ChipScroller>
        {suggestions.map(location => (
          <Chip
            key={location}
            label={location}
            onPress={() => onChange({ location })}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}

function LevelFilter({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('jobs.filters.level')}>
      <ChipList>
        {LEVELS.map(level => (
          <Chip
            key={level}
            label={t(`common.levels.${level}`)}
            selected={level === filters.level}
            onPress={() =>
              onChange({ level: level === filters.level ? null : level })
            }
          />
        ))}
      </ChipList>
    </Field>
  );
}

function RemoteFilter({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('jobs.filters.workplace')}>
      <SegmentedControl
        accessibilityLabel={t('jobs.filters.workplace')}
        options={[
          { value: null, label: t('jobs.filters.any') },
          { value: true, label: t('jobs.remote') },
          { value: false, label: t('jobs.filters.onSite') },
        ]}
        value={filters.remote}
        onChange={remote => onChange({ remote })}
      />
    </Field>
  );
}

const FILTER_CONTROLS = [
  { name: 'location', Control: LocationFilter },
  { name: 'level', Control: LevelFilter },
  { name: 'remote', Control: RemoteFilter },
] as const;

export function FiltersSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const search = useAppSelector(state => state.search);
  const [edits, setEdits] = useState<Partial<Filters>>({});
  const filters = { ...search.filters, ...edits };
  const controls = FILTER_CONTROLS.filter(({ name }) =>
    search.queries.every(query => query[name] === null),
  );

  function closeSheet() {
    setEdits({});
    onClose();
  }

  function applyFilters() {
    dispatch(
      filtersChanged({
        ...filters,
        location: filters.location?.trim() || null,
      }),
    );
    closeSheet();
  }

  return (
    <Sheet
      visible={visible}
      title={t('jobs.filters.title')}
      onClose={closeSheet}
      footer={
        <Row gap="xl">
          <Button
            variant="text"
            label={t('jobs.filters.reset')}
            onPress={() => setEdits(NO_FILTERS)}
          />
          <Button
            flex
            label={t('jobs.filters.submit')}
            onPress={applyFilters}
          />
        </Row>
      }
    >
      {controls.length < FILTER_CONTROLS.length && (
        <Notice tone="ai" message={t('jobs.filters.statedByAi')} />
      )}
      {controls.map(({ name, Control }) => (
        <Control
          key={name}
          filters={filters}
          onChange={changes => setEdits({ ...edits, ...changes })}
        />
      ))}
    </Sheet>
  );
}
