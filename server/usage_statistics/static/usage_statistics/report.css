.report-introduction {
  max-width: 50rem;
  line-height: 1.4;
}
.report-periods {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 16px 0;
}
.report {
  overflow-x: auto;
}
.report table {
  width: 100%;
}
.report thead th {
  padding: 12px 16px;
  background: var(--color-tint);
  color: var(--color-text);
}
.report tr > :not(:first-child) {
  text-align: right;
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}
.report-step {
  font-weight: 400;
  line-height: 1.4;
}
.report-bar {
  display: inline-block;
  height: 12px;
  margin-right: 10px;
  border-radius: 6px;
  background: var(--color-gold);
}
