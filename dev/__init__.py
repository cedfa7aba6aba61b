"""Development stand-ins and entry points. Production code never imports this package."""
