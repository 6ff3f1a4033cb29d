import difference from 'lodash-es/difference.js';
import union from 'lodash-es/union.js';
import xor from 'lodash-es/xor.js';
import { useState } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../assets/colors.js';
import { filterBySearch } from '../text/search.js';
import Button from './Button.js';
import CardStack from './CardStack.js';
import EmptyState from './EmptyState.js';
import Header from './Header.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';
import RowList from './RowList.js';
import SearchField from './SearchField.js';

const INDICATOR_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
};

/**
 * A searchable list of options, each { id, title, subtitle, icon }, in `sections`. A section with
 * `selectAllLabel` can be selected whole.
 */
const SelectionModal = ({ title, sections, selectedIds, isMultiple, onChange, onClose }) => {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const role = isMultiple ? 'checkbox' : 'radio';

  const handleSelect = id => {
    onChange(isMultiple ? xor(selectedIds, [id]) : [id]);
    if (!isMultiple) {
      onClose();
    }
  };

  const renderSelectAll = section => {
    const ids = section.data.map(option => option.id);
    const isAllSelected = difference(ids, selectedIds).length === 0;
    return (
      <Button
        label={isAllSelected ? 'Clear all' : section.selectAllLabel}
        variant="outline"
        onPress={() =>
          onChange(isAllSelected ? difference(selectedIds, ids) : union(selectedIds, ids))
        }
      />
    );
  };

  const renderOption = ({ item: { id, ...rowProps } }) => {
    const isChecked = selectedIds.includes(id);
    return (
      <ListRow {...rowProps} role={role} aria-checked={isChecked} onPress={() => handleSelect(id)}>
        <Icon
          name={INDICATOR_ICONS[role][isChecked ? 'checked' : 'unchecked']}
          size={30}
          color={isChecked ? colors.primary : colors.secondaryText}
        />
      </ListRow>
    );
  };

  const visibleSections = sections.map(section => ({
    ...section,
    data: filterBySearch(section.data, searchText, option => [option.title, option.subtitle]),
    action: isMultiple && section.selectAllLabel && !searchText ? renderSelectAll(section) : null,
  }));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Header
          title={title}
          subtitle={isMultiple ? `${selectedIds.length} selected` : null}
          onBack={onClose}
        />
        <SearchField label="Search" value={searchText} onChange={setSearchText} />
        <RowList
          sections={visibleSections}
          renderItem={renderOption}
          empty={
            <EmptyState icon="magnify" title={searchText ? 'No matches' : 'Nothing to choose'} />
          }
        />
        {isMultiple && (
          <CardStack>
            <Button label="Done" isMain onPress={onClose} />
          </CardStack>
        )}
        <View style={{ height: insets.bottom }} />
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
});

export default SelectionModal;
