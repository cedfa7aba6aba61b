import re
import unicodedata

from email_validator import EmailNotValidError, validate_email

from lindero.errors import InvalidEmailError

MAX_INPUT_LENGTH = 400
NAMED_ADDRESS_PATTERN = re.compile(r"[^<>@]*<(?P<address>[^<>]*)>")


def _remove_format_characters(text: str) -> str:
    """Drops the zero-width and direction marks that come along with copied text."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_email(text: str) -> str:
    """Returns the lower-case ASCII address in `text`, as it was typed or pasted."""
    if len(text) > MAX_INPUT_LENGTH:
        raise InvalidEmailError(f"email exceeds max_length={MAX_INPUT_LENGTH}")
    cleaned = _remove_format_characters(unicodedata.normalize("NFKC", text)).lower()
    cleaned = cleaned.strip().removeprefix("mailto:").rstrip(".,;")
    if named_address := NAMED_ADDRESS_PATTERN.fullmatch(cleaned):
        cleaned = named_address["address"]
    try:
        address = validate_email(cleaned, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise InvalidEmailError("email is not a valid address") from error
    # Mail software decodes an RFC 2047 encoded word, which would name a different mailbox.
    if "=?" in address.local_part:
        raise InvalidEmailError("email contains an encoded word")
    return f"{address.local_part}@{address.ascii_domain}"
