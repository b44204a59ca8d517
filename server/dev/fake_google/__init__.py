"""A strict, stateful fake of Google's OAuth, Forms and Drive services and of its web pages.

It shares no code with `formfern.google_api`, so that each side checks the other.
"""
