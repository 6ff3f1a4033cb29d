import { RefreshControl, SectionList, StyleSheet } from 'react-native';

import { colors } from '../../assets/colors.js';
import { useTask } from '../hooks/useTask.js';
import SectionTitle from './SectionTitle.js';

const renderSectionHeader = ({ section }) =>
  section.title ? <SectionTitle title={section.title}>{section.action}</SectionTitle> : null;

/**
 * A virtualized list of `sections`, each { key, title, data, action?, renderItem? }. Sections without
 * rows are left out. `onRefresh` returns a promise; its failure shows through the screen's own state.
 */
const RowList = ({ sections, header, empty, footer, onRefresh, ...listProps }) => {
  const refresh = useTask(onRefresh);
  return (
    <SectionList
      sections={sections.filter(section => section.data.length > 0)}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={16}
      windowSize={5}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={refresh.run}
            colors={[colors.primary]}
            tintColor={colors.primary}
          />
        )
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default RowList;
