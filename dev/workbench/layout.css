body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

.workbench {
  display: flex;
  height: 100dvh;
  background: var(--track);
}

.stage {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 16px 24px;
  place-content: safe center;
  padding: 12px 24px;
  overflow: auto;
}

.window::before {
  content: attr(aria-label);
  display: block;
  margin: 0 0 6px 16px;
  color: var(--text);
  font: 12px 'Inter-SemiBold';
}

.frame {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: clip;
  border-radius: 24px;
  background: var(--page);
  box-shadow: 0 8px 28px rgb(0 0 0 / 12%);
}

.workbench[data-filling='true'] {
  .stage {
    padding: 0;
    overflow: clip;
  }

  .window::before {
    content: none;
  }

  .frame {
    border-radius: 0;
    box-shadow: none;
  }
}

.sidebar {
  flex: none;
  box-sizing: border-box;
  width: 340px;
  padding: 20px 16px;
  overflow-y: auto;
  background: var(--page);
  color: var(--text);
  font: 14px 'Inter-Regular';

  h1 {
    margin: 0 4px;
    font: 22px 'Inter-Bold';
    letter-spacing: -0.5px;
  }

  h2 {
    margin: 20px 4px 8px;
    color: var(--textSecondary);
    font: 12px 'Inter-SemiBold';
    letter-spacing: 0.7px;
    text-transform: uppercase;
  }
}

.card {
  padding: 0 16px;
  border: 1px solid var(--cardBorder);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 6px 20px rgb(0 0 0 / 4%);
}

.row {
  position: relative;
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  margin: 0;
  padding: 8px 0;

  & + & {
    border-top: 1px solid var(--divider);
  }

  &.buttons > * {
    flex: 1;
  }

  &.pads {
    display: grid;
    grid-template-columns: repeat(5, 1fr);
  }

  &.error {
    color: var(--danger);
    overflow-wrap: anywhere;
  }
}

.truncated {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
