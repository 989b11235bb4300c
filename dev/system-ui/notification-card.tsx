import './notification-card.css';

import type { ReactNode } from 'react';

import type {
  NotificationRequest,
  NotificationResponse,
} from '../../src/domain/notifications/notification';

interface NotificationCardProps {
  notification: NotificationRequest;
  onRespond: (action: NotificationResponse['action']) => void;
  onDismiss: () => void;
}

export function NotificationCard({
  notification: { title, body, hasDoseActions },
  onRespond,
  onDismiss,
}: NotificationCardProps): ReactNode {
  return (
    <div className="notification-card">
      <button className="notification-content" onClick={() => onRespond('open')}>
        <strong>{title}</strong> {body}
      </button>
      <div className="button-row">
        {hasDoseActions && <button onClick={() => onRespond('take')}>Taken</button>}
        {hasDoseActions && <button onClick={() => onRespond('skip')}>Skip</button>}
        <button onClick={onDismiss}>Dismiss</button>
      </div>
    </div>
  );
}
