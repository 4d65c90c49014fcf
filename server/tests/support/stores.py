"""Loopback mocks of the two stores' server APIs, written from their documentation."""

import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qs, unquote

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

APPLE_KEY = ec.generate_private_key(ec.SECP256R1())
APPLE_SIGNING_KEY = jwt.Key.load(APPLE_KEY, "ES256")
GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
APPLE_PATH = "/inApps/v1/subscriptions/"
GOOGLE_PATH = "/androidpublisher/v3/applications/com.rokad.app/purchases/"
ACCESS_TOKEN = "google-access-token"
# The tests' clock is not the system's.
IGNORE_TIMES = {"verify_exp": False, "verify_iat": False, "require": ["iat", "exp"]}


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def to_milliseconds(time):
    return int(time.timestamp() * 1000)


class MockStores:
    """`responses_by_path` forces a `(status, body)` on the requests whose path contains a key."""

    def __init__(self):
        self.url = None
        self.apple_subscriptions = {}
        self.google_purchases = {}
        self.acknowledged_tokens = []
        self.responses_by_path = {}

    def write_credentials(self, directory):
        """Returns the settings that point both clients at this mock."""
        apple_key_file = directory / "apple.p8"
        apple_key_file.write_text(encode_private_key(APPLE_KEY))
        google_key_file = directory / "google.json"
        service_account = {
            "type": "service_account",
            "client_email": "billing@example.com",
            "private_key": encode_private_key(GOOGLE_KEY),
            "private_key_id": "google-key",
            "token_uri": f"{self.url}/token",
        }
        google_key_file.write_text(json.dumps(service_account))
        return {
            "apple_api_url": self.url,
            "apple_issuer_id": "issuer",
            "apple_key_id": "apple-key",
            "apple_private_key_file": apple_key_file,
            "google_api_url": self.url,
            "google_service_account_file": google_key_file,
        }

    def set_apple_subscription(
        self, receipt, org_id, expires_at, status=1, renewal_info=None, **fields
    ):
        transaction = {
            "transactionId": receipt,
            "originalTransactionId": receipt,
            "bundleId": "com.rokad.app",
            "productId": "rokad_monthly",
            "type": "Auto-Renewable Subscription",
            "expiresDate": to_milliseconds(expires_at),
            **({"appAccountToken": str(org_id)} if org_id else {}),
            **fields,
        }
        last_transaction = {
            "originalTransactionId": transaction["originalTransactionId"],
            "status": status,
            "signedTransactionInfo": jwt.encode(transaction, APPLE_SIGNING_KEY, "ES256"),
            "signedRenewalInfo": jwt.encode(renewal_info or {}, APPLE_SIGNING_KEY, "ES256"),
        }
        self.apple_subscriptions[receipt] = {
            "environment": "Production",
            "bundleId": "com.rokad.app",
            "data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [last_transaction]}],
        }

    def set_google_purchase(self, receipt, org_id, expires_at, state="ACTIVE", **fields):
        identifiers = {"obfuscatedExternalAccountId": str(org_id)}
        expiry_time = expires_at.strftime("%Y-%m-%dT%H:%M:%S.%f000Z")
        self.google_purchases[receipt] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": "rokad_monthly", "expiryTime": expiry_time}],
            **({"externalAccountIdentifiers": identifiers} if org_id else {}),
            **fields,
        }

    def answer_request(self, method, path, bearer_token, body):
        for fragment, response in self.responses_by_path.items():
            if fragment in path:
                return response
        if method == "GET" and path.startswith(APPLE_PATH):
            return self._answer_apple(path.removeprefix(APPLE_PATH), bearer_token)
        if (method, path) == ("POST", "/token"):
            return self._issue_google_token(parse_qs(body))
        if bearer_token != ACCESS_TOKEN:
            return 401, {}
        return self._answer_google(method, path.removeprefix(GOOGLE_PATH))

    def _answer_apple(self, transaction_id, bearer_token):
        claims = jwt.decode(
            bearer_token,
            jwt.Key.load(APPLE_KEY.public_key(), "ES256"),
            ["ES256"],
            IGNORE_TIMES,
            audience="appstoreconnect-v1",
            issuer="issuer",
        )
        key_id = jwt.get_unverified_header(bearer_token)["kid"]
        if (claims["bid"], key_id) != ("com.rokad.app", "apple-key"):
            return 401, {}
        if transaction_id not in self.apple_subscriptions:
            return 404, {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
        return 200, self.apple_subscriptions[transaction_id]

    def _issue_google_token(self, form):
        claims = jwt.decode(
            form["assertion"][0],
            jwt.Key.load(GOOGLE_KEY.public_key(), "RS256"),
            ["RS256"],
            IGNORE_TIMES,
            audience=f"{self.url}/token",
            issuer="billing@example.com",
        )
        if (
            form["grant_type"] != ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
            or claims["scope"] != "https://www.googleapis.com/auth/androidpublisher"
        ):
            return 400, {"error": "invalid_grant"}
        return 200, {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3599}

    def _answer_google(self, method, path):
        resource, _, quoted_token = path.partition("/tokens/")
        token = unquote(quoted_token.removesuffix(":acknowledge"))
        if token not in self.google_purchases:
            return 400, {"error": {"code": 400, "message": "Invalid Value"}}
        purchase = self.google_purchases[token]
        if (method, resource) == ("GET", "subscriptionsv2"):
            return 200, purchase
        product_id = purchase["lineItems"][0]["productId"]
        if (method, path) == (
            "POST",
            f"subscriptions/{product_id}/tokens/{token}:acknowledge",
        ):
            purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            self.acknowledged_tokens.append(token)
            return 200, {}
        return 404, {}


@contextmanager
def serve_mock_stores():
    stores = MockStores()

    class RequestHandler(BaseHTTPRequestHandler):
        def send_answer(self):
            body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
            bearer_token = self.headers.get("Authorization", "").removeprefix("Bearer ")
            status, payload = stores.answer_request(self.command, self.path, bearer_token, body)
            self.send_response(status)
            self.end_headers()
            self.wfile.write(json.dumps(payload).encode())

        do_GET = do_POST = send_answer  # noqa: N815

    with HTTPServer(("127.0.0.1", 0), RequestHandler) as server:
        stores.url = f"http://127.0.0.1:{server.server_port}"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield stores
        finally:
            server.shutdown()
