from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from lindero.mail import create_message
from lindero.models.accounts import Language


@dataclass(frozen=True)
class CodeEmailText:
    subject: str
    heading: str
    instruction: str
    warning: str
    footer: str


TEXT_BY_LANGUAGE = {
    Language.SPANISH: CodeEmailText(
        subject="{code} es tu código de Lindero",
        heading="Tu código de acceso",
        instruction="Escríbelo en la app. Vence en {minutes} minutos y sirve una sola vez.",
        warning="No lo compartas con nadie. Si no lo pediste, puedes ignorar este correo.",
        footer="Lindero es una app privada. No es un producto oficial del gobierno dominicano.",
    ),
    Language.ENGLISH: CodeEmailText(
        subject="{code} is your Lindero code",
        heading="Your sign-in code",
        instruction="Enter it in the app. It expires in {minutes} minutes and works only once.",
        warning="Don't share it with anyone. If you didn't ask for it, you can ignore this e-mail.",
        footer="Lindero is a private app. It is not an official Dominican government product.",
    ),
}

_templates = Environment(
    loader=PackageLoader("lindero.auth"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def build_code_email(
    email: str, code: str, language: Language, code_lifetime: timedelta
) -> EmailMessage:
    text = TEXT_BY_LANGUAGE[language]
    context = {
        "code": code,
        "language": language.value,
        "text": text,
        "instruction": text.instruction.format(minutes=code_lifetime // timedelta(minutes=1)),
    }
    message = create_message(
        recipient=email,
        subject=text.subject.format(code=code),
        text=_templates.get_template("code.txt").render(context),
    )
    html = _templates.get_template("code.html").render(context)
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message
