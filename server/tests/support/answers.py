"""Saved answers and autofill requests."""


def post_answer(client, question_text, answer, job=None, **properties):
    body = {"questionText": question_text, "answer": answer, "jobId": job and job.id, **properties}
    response = client.post("/answers", json=body)
    assert response.status_code == 201, response.json
    return response.json


def list_answer_texts(client, **query):
    return [item["answer"] for item in client.get("/answers", query_string=query).json["items"]]


def resolve_field(client, label, job=None, **properties):
    """Return `{value, source}` for one field, or None."""
    defaults = {"controlType": "text", "required": True, "fieldKind": "question"}
    field = {"fieldId": "field", "label": label, **defaults, **properties}
    response = client.post("/autofill", json={"fields": [field], "jobId": job and job.id})
    assert response.status_code == 200, response.json
    return response.json["values"].get("field")


def resolve_value(client, label, job=None, **properties):
    result = resolve_field(client, label, job, **properties)
    return result and result["value"]
