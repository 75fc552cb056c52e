from dev.settings import *

# isort: split
from config import settings as production_settings

ROOT_URLCONF = "config.urls"
SMS_GATEWAY_CLASS = "tests.accounts.fake_sms_gateway.FakeSmsGateway"
SMS_HOURLY_LIMIT_PER_ADDRESS = production_settings.SMS_HOURLY_LIMIT_PER_ADDRESS
ASSISTANT_CLASS = "assistant.matcher.assistant.MatcherAssistant"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
