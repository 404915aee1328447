from click.testing import CliRunner

from app.cli import OPENAPI_PATH, cli


def test_committed_openapi_file_is_current(tmp_path):
    output_path = tmp_path / "openapi.json"
    runner = CliRunner(env={"DATABASE_URL": None, "SECRET_KEY": None})

    runner.invoke(cli, ["export-openapi", str(output_path)])

    is_current = output_path.read_text() == OPENAPI_PATH.read_text()
    assert is_current, "Run `npm run generate:api`."


def test_rotate_sync_epoch_changes_what_phones_see(athlete, run_command):
    epoch_before = athlete.get("/sync/state").json()["syncEpoch"]

    result = run_command("rotate-sync-epoch")

    epoch_after = athlete.get("/sync/state").json()["syncEpoch"]
    assert epoch_after != epoch_before
    assert epoch_after in result.output
