PNG = b"\x89PNG\r\n\x1a\n" + bytes(range(256))
JPEG = b"\xff\xd8\xff\xe0" + bytes(range(256))


def post_ticket(client, message="No abre el PDF", attachments=(), **fields):
    parts = [(name, (None, value)) for name, value in {"message": message, **fields}.items()]
    parts += [("attachments", ("photo.png", content, "image/png")) for content in attachments]
    return client.post("/support", files=parts)
