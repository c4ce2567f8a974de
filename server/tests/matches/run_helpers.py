from tests.support.users import save_profile

FOUR_YEAR_WORK_ITEM = {
    "title": "Product Designer",
    "company": "Fieldstone",
    "start": "2020-01",
    "end": "2023-12",
    "current": False,
    "summary": "Built the Figma design system",
}


def save_work(client, title, summary=""):
    save_profile(client, workItems=[{**FOUR_YEAR_WORK_ITEM, "title": title, "summary": summary}])


def find_matches(client, **body):
    response = client.post("/matches", json=body)
    assert response.status_code == 200, response.json
    return response.json["items"]


def find_values(client, name, **body):
    return [match["job"][name] for match in find_matches(client, **body)]
