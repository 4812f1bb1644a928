.link {
  font-weight: 600;
  text-decoration: underline;
  white-space: nowrap;
}
