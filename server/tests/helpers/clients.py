import httpx


def create_client(app, user=None, client_ip="127.0.0.1"):
    """Calls `app` in process. The client holds no socket, so it needs no closing."""
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app, client=(client_ip, 0)),
        base_url="http://api.test",
        headers=user.headers if user else None,
    )


def get_error(response):
    return response.status_code, response.json()["code"]
