import type { PropsWithChildren, ReactNode } from 'react';

interface SystemDialogProps extends PropsWithChildren {
  title: string;
  buttons: { label: string; isDestructive?: boolean; onClick: () => void }[];
}

export function SystemDialog({ title, buttons, children }: SystemDialogProps): ReactNode {
  return (
    <div className="system-scrim">
      <div role="alertdialog" aria-label={title} className="system-dialog">
        <h2>{title}</h2>
        {children}
        <div className="button-row">
          {buttons.map(({ label, isDestructive, onClick }) => (
            <button
              key={label}
              className={isDestructive ? 'destructive' : undefined}
              onClick={onClick}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}
