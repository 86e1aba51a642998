INSTALL_ID = "3f2b8c1e-6a4d-4e0b-9d57-0c1a2b3c4d5e"


def build_event(**overrides):
    return {
        "name": "screen_view",
        "props": {"screen": "Home"},
        "ts": "2027-01-02T03:04:05.678Z",
        "installId": INSTALL_ID,
    } | overrides
