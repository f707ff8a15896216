"""Development tooling: stand-ins, sample data and test logins. The release contains none of it."""
