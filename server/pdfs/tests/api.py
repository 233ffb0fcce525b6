from django.core.files.uploadedfile import SimpleUploadedFile

from tests.api import create_client


def post_file(user, path, content, **fields):
    body = {"file": SimpleUploadedFile("chart.pdf", content), **fields}
    return create_client(user).post(path, body, format="multipart")


def post_pdf(user, song, content, **fields):
    return post_file(user, f"/songs/{song.id}/pdf", content, **fields)


def post_extract(user, content):
    return post_file(user, "/pdf/extract", content)


def get_pdf(user, song, **query):
    return create_client(user).get(f"/songs/{song.id}/pdf", query)
