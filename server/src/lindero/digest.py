import hashlib
import json

DIGEST_BYTE_COUNT = 12


def compute_digest(*values: object) -> str:
    """Return a URL-safe hash of JSON-serializable values. Stored ids depend on its output."""
    return hashlib.sha256(json.dumps(values).encode()).digest()[:DIGEST_BYTE_COUNT].hex()
