def test_response_forbids_caching(athlete):
    assert athlete.get("/account").headers["Cache-Control"] == "no-store"
