import { useSelector } from 'react-redux';

import { selectUserId } from '../../redux/selectors/sessionSelectors.js';
import { formatTimeLeft } from '../text/timeText.js';
import IncomingTransferCard from './IncomingTransferCard.js';
import OutgoingTransferCard from './OutgoingTransferCard.js';

const TransferCard = ({ transfer, now }) => {
  const isIncoming = useSelector(selectUserId) === transfer.toUserId;
  const Card = isIncoming ? IncomingTransferCard : OutgoingTransferCard;
  return <Card transfer={transfer} timeLeft={formatTimeLeft(transfer.expiresAt, now)} />;
};

export default TransferCard;
