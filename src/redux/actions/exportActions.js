import uniq from 'lodash-es/uniq.js';

import { callServer } from './serverActions.js';

const getFileName = ({ fromDate, toDate }) =>
  `${uniq(['yardkey-activity', fromDate, toDate]).filter(Boolean).join('_')}.csv`;

/**
 * Downloads the filtered log as CSV and opens the share sheet. Stops, sharing nothing, once
 * `signal` is aborted. `onProgress` receives { rowCount, totalRowCount }.
 */
const exportEvents =
  ({ filters, signal, onProgress }) =>
  async (dispatch, _getState, { share }) => {
    const pages = [];
    let rowCount = 0;
    let cursor = null;
    do {
      const page = await dispatch(callServer('exportEvents', { filters, cursor }));
      if (signal.aborted) {
        return;
      }
      pages.push(page);
      rowCount += page.rowCount;
      cursor = page.nextCursor;
      onProgress({ rowCount, totalRowCount: Math.max(rowCount, pages[0].totalRowCount) });
    } while (cursor !== null);

    const text = pages.map(page => page.csv).join('');
    await share.shareFile({ fileName: getFileName(filters), mimeType: 'text/csv', text });
  };

export { exportEvents };
