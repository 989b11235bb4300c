.notification-banner {
  position: absolute;
  inset: 48px 10px auto;
  border-radius: 20px;
  box-shadow: 0 8px 32px #0005;
  pointer-events: auto;
}

.notification-card {
  display: grid;
  gap: 10px;
  padding: 12px;
  border: 1px solid var(--fill);
  border-radius: 20px;
  background: var(--surface);
}

.notification-card .button-row button {
  flex: 1;
  min-height: 36px;
}

.notification-card button.notification-content {
  padding: 2px 4px;
  background: none;
  font-family: Figtree_400Regular, system-ui;
  text-align: left;
  overflow-wrap: anywhere;
}

.notification-content strong {
  display: block;
  font:
    16px/1.4 Figtree_600SemiBold,
    system-ui;
}
