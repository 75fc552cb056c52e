/* For a backdrop that shows the outside of the phone instead of its screen. */
.theme-hardware {
  --page: #e9edf3;

  .status-bar,
  .home-indicator {
    visibility: hidden;
  }
}
