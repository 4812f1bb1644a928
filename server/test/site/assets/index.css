body {
  margin: 0;
}
