@media (width >= 900px) {
  .phoneOnly {
    display: none;
  }
}
