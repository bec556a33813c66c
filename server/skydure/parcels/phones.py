def mask_phone(phone: str | None) -> str | None:
    return phone and f"010-****-{phone[-4:]}"
