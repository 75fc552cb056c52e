"""A chat-completions client for the operator's own language-model server."""

import asyncio
import json
import threading
from typing import Any

import httpx
import jsonschema
from django.conf import settings

from assistant.interface import AssistantError

MAX_OUTPUT_TOKENS = 400
# Must be below the thread count in gunicorn.conf.py, so that a hung model leaves threads free.
MAX_CONCURRENT_REQUESTS = 2

# These keywords constrain generation only: the caller ignores unknown values and properties.
OutputValidator = jsonschema.validators.extend(
    jsonschema.Draft202012Validator,
    dict.fromkeys(["enum", "additionalProperties"], lambda *arguments: ()),
)

request_semaphore = threading.BoundedSemaphore(MAX_CONCURRENT_REQUESTS)


def request_completion(
    *, system_prompt: str, user_text: str, output_schema: dict[str, Any], timeout_seconds: float
) -> dict[str, Any]:
    """Returns the model's output, which conforms to `output_schema`, or raises AssistantError."""
    body = {
        "model": settings.ASSISTANT_MODEL,
        "stream": False,
        "temperature": 0,
        "max_tokens": MAX_OUTPUT_TOKENS,
        "messages": [
            {"role": "system", "content": system_prompt},
            {"role": "user", "content": user_text},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "output", "strict": True, "schema": output_schema},
        },
    }
    if settings.ASSISTANT_REASONING_EFFORT:
        body["reasoning_effort"] = settings.ASSISTANT_REASONING_EFFORT

    if not request_semaphore.acquire(blocking=False):
        raise AssistantError(f"{MAX_CONCURRENT_REQUESTS} model requests are already in flight")
    try:
        response = asyncio.run(post_with_deadline(body, timeout_seconds))
    except (httpx.HTTPError, TimeoutError) as error:
        raise AssistantError(f"Model request failed with {type(error).__name__}") from error
    finally:
        request_semaphore.release()
    return parse_output(response, output_schema)


async def post_with_deadline(body: dict[str, Any], timeout_seconds: float) -> httpx.Response:
    """Asynchronous because httpx's own timeout limits each read, not the whole request."""
    api_key = settings.ASSISTANT_API_KEY
    headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
    async with (
        asyncio.timeout(timeout_seconds),
        httpx.AsyncClient(base_url=settings.ASSISTANT_URL, headers=headers) as client,
    ):
        return await client.post("chat/completions", json=body)


def parse_output(response: httpx.Response, output_schema: dict[str, Any]) -> dict[str, Any]:
    if response.status_code != httpx.codes.OK:
        raise AssistantError(f"Model server returned status {response.status_code}")
    try:
        match response.json():
            case {"choices": [{"message": {"refusal": str(refusal)}}]} if refusal:
                raise AssistantError("Model refused the request")
            case {"choices": [{"finish_reason": "stop", "message": {"content": str(content)}}]}:
                output: dict[str, Any] = json.loads(content)
                OutputValidator(output_schema).validate(output)
                return output
            case _:
                raise AssistantError('Model response has no content with finish_reason "stop"')
    except (ValueError, jsonschema.ValidationError) as error:
        raise AssistantError(f"Model output is invalid: {type(error).__name__}") from error
