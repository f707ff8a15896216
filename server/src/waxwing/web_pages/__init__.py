"""The HTML rendering of letters, shared by the link page and the export."""
