from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import Member
from accounts.services.members import delete_member


class Command(BaseCommand):
    help = "Closes a member's account and deletes their data."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("phone_e164", help="The member's number, such as +447700900123.")

    def handle(self, *args: object, phone_e164: str, **options: object) -> None:
        member = Member.objects.filter(phone_e164=phone_e164).first()
        if member is None:
            raise CommandError(
                f"No member has phone_e164={phone_e164!r}. The format is +447 and 9 digits."
            )
        delete_member(member)
        self.stdout.write("Deleted the member and their data.")
