import { callServerAsHolder } from '../redux/actions/transferActions.js';
import { useRetryingMutation, useServerMutation } from './useServerMutation.js';
import { useServerQuery } from './useServerQuery.js';

const selectRecipients = response => response.recipients;

const useTransferRecipients = lockId =>
  useServerQuery(
    'listTransferRecipients',
    { lockId },
    { createThunk: callServerAsHolder, select: selectRecipients },
  );

const useRequestTransfer = () =>
  useRetryingMutation(input => callServerAsHolder('requestTransfer', input), 'snapshot');

const useWithdrawTransfer = () => useServerMutation('withdrawTransfer', 'snapshot');

export { useRequestTransfer, useTransferRecipients, useWithdrawTransfer };
