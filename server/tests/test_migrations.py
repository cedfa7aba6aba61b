from tests.helpers.databases import create_migrated_database, run_alembic


async def test_migrations_match_the_models_after_a_downgrade_and_upgrade():
    async with create_migrated_database() as database_url:
        await run_alembic(database_url, "downgrade", "base")
        await run_alembic(database_url, "upgrade", "head")

        output = await run_alembic(database_url, "check")

    assert "No new upgrade operations detected" in output
