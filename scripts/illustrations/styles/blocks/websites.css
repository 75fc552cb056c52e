.website-tag {
  width: fit-content;
  margin-bottom: -8px;
  padding: 4px 10px;
  border: 1px solid;
  font-size: 16px;
  font-weight: 600;

  &.success {
    background: #cce5d8;
    color: #004c23;
  }

  &.neutral {
    background: #dbe0e3;
    color: #354550;
  }
}

.website-directory-entry {
  display: grid;
  gap: 14px;
  padding-top: 16px;
  border-top: 1px solid #c5ccd1;
}

.website-table {
  border-collapse: collapse;
  font-size: 16px;

  td {
    padding: 10px 9px;
    border-bottom: 1px solid var(--divider);
  }

  tr:first-child,
  td:first-child {
    font-weight: 700;
  }
}

.website-symbols {
  display: flex;
  gap: 14px;
  width: fit-content;

  svg {
    width: 56px;
    height: 56px;
  }
}
