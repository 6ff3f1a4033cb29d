import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { exportEvents } from '../../redux/actions/exportActions.js';
import { useTask } from '../hooks/useTask.js';
import { formatCount } from '../text/phrases.js';
import Button from './Button.js';
import ErrorNotice from './ErrorNotice.js';
import Notice from './Notice.js';

const describeProgress = progress =>
  progress
    ? `Exported ${progress.rowCount.toLocaleString('en-US')} of ${formatCount(progress.totalRowCount, 'event')}…`
    : 'Preparing the export…';

const ExportControls = ({ filters }) => {
  const dispatch = useDispatch();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  const exportTask = useTask(() => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(null);
    return dispatch(exportEvents({ filters, signal, onProgress: setProgress }));
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  if (exportTask.isRunning) {
    const stopAction = { label: 'Stop export', onPress: () => abortControllerRef.current.abort() };
    return <Notice icon="file-export" message={describeProgress(progress)} action={stopAction} />;
  }
  return (
    <>
      <ErrorNotice error={exportTask.error} />
      <Button label="Export as CSV" icon="file-export" variant="outline" onPress={exportTask.run} />
    </>
  );
};

export default ExportControls;
